import { registerRootComponent } from "expo";
import { LogBox } from "react-native";

import { App } from "@/App";

import { createSimulator } from "./simulator/simulator";
import { Workbench } from "./simulator/Workbench";

/** A wider window shows the simulator panel, with the app in a frame of a phone's size. */
const MAX_PHONE_WIDTH = 600;

// react-native-svg's browser build logs this for a prop that is valid on phones.
LogBox.ignoreLogs([/transform-origin/]);

if (window.innerWidth > MAX_PHONE_WIDTH) {
  registerRootComponent(Workbench);
} else {
  const simulator = createSimulator();
  window.simulator = simulator;
  registerRootComponent(() => <App services={simulator.services} />);
}
