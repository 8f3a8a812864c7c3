import "@expo/metro-runtime";
import "./browser/color-scheme";
import "./browser/phone.css";

import { registerRootComponent } from "expo";

import { Phone } from "./browser/phone";
import { Workbench } from "./panel/workbench";

const WORKBENCH_MIN_WIDTH = 760;

registerRootComponent(window.innerWidth >= WORKBENCH_MIN_WIDTH ? Workbench : Phone);
