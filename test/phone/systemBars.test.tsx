import { act, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { Provider } from "react-redux";
import { launch } from "../helpers/store";
import { memoryStorage } from "../standIns/memoryStorage";

// The library asks for its native module as it loads, so it is loaded after the spy is in place.
const loadNative = jest.spyOn(jest.requireMock("expo-modules-core"), "requireNativeModule");
const { NavigationBar } = jest.requireActual("expo-navigation-bar");
const nativeBar = loadNative.mock.results[0]?.value;
const ThemeProvider = jest.requireActual("../../src/components/providers/ThemeProvider").default;

const settle = () => act(() => new Promise((resolve) => setImmediate(resolve)));

test("Android's navigation bar comes back after the screen that hid it", async () => {
	const store = await launch(memoryStorage());
	const app = (page) => (
		<Provider store={store}>
			<ThemeProvider>{page}</ThemeProvider>
		</Provider>
	);
	render(app(null));
	for (const page of [<NavigationBar key="red" hidden />, null]) {
		await settle();
		screen.rerender(app(page));
	}
	await settle();
	expect(nativeBar?.setHidden.mock.calls.flat()).toEqual(Platform.OS === "android" ? [false, true, false] : undefined);
});
