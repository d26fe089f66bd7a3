import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { createElement } from "react";
import App from "./App";
import { deviceServices } from "./src/device";

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services: deviceServices }));
