import "@expo/metro-runtime";
import "./browser/color-scheme";
import "./browser/phone.css";

import { registerRootComponent } from "expo";

import { Phone } from "./browser/phone";
import { WideLayout } from "./panel/wide-layout";

const WIDE_LAYOUT_MIN_WIDTH = 760;

registerRootComponent(window.innerWidth >= WIDE_LAYOUT_MIN_WIDTH ? WideLayout : Phone);
