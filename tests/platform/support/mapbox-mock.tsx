import { Component, type PropsWithChildren } from "react";

export const setAccessToken = jest.fn(async (token: string) => token);
export const setTelemetryEnabled = jest.fn();
export const setCamera = jest.fn();
export const setNativeProps = jest.fn();

export class MapView extends Component<PropsWithChildren> {
  getCenter = async () => [135.5, 34.5];
  getVisibleBounds = async () => [
    [136, 35],
    [135, 34],
  ];
  getZoom = async () => 9;
  setNativeProps = setNativeProps;

  render() {
    return this.props.children;
  }
}

export class Camera extends Component {
  setCamera = setCamera;

  render() {
    return null;
  }
}

export const CircleLayer = "CircleLayer";
export const Images = "Images";
export const LineLayer = "LineLayer";
export const ShapeSource = "ShapeSource";
export const SymbolLayer = "SymbolLayer";
