import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { createElement } from "react";
import App from "../../App";
import { deviceServices } from "../../src/device";
import { scriptedPurchase } from "../../test/standIns/scriptedPurchase";

const services = { ...deviceServices, connectPurchase: scriptedPurchase({ delayMs: 600 }) };

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services }));
