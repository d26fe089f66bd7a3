import { useFonts } from "expo-font";
import { useEffect, useState, type ReactNode } from "react";
import { AppState } from "react-native";
import { Provider } from "react-redux";
import type { Services } from "../../services";
import { createStore } from "../../store/createStore";
import { premiumCache } from "../../store/premium";
import { openDatabase, save } from "../../store/storage";
import { followCalendar } from "../../store/today";
import { fontFiles } from "../../theme/fontFiles";
import { ServicesContext, type RunningServices } from "./useServices";

const SAVE_RETRY_MS = 5000;

type Props = { services: Services; children: ReactNode };

/** Starts the store on the given services, and draws nothing until the settings and the fonts have loaded. */
export default function ServicesProvider({ services, children }: Props): ReactNode {
	const [store] = useState(() => createStore(services));
	const [running, setRunning] = useState<RunningServices>();
	const [fontsLoaded, fontError] = useFonts(fontFiles);

	useEffect(() => {
		void store
			.dispatch(openDatabase())
			.then(() => setRunning({ ...services, purchase: services.connectPurchase(premiumCache(store)) }));
	}, [services, store]);

	useEffect(() => {
		const retrySave = (): void => void (store.getState().storage.saveFailed && store.dispatch(save()));
		const retries = setInterval(retrySave, SAVE_RETRY_MS);
		let stopCalendar = store.dispatch(followCalendar());
		// Timers sleep in the background, and an app that goes there may never come back.
		const subscription = AppState.addEventListener("change", () => {
			stopCalendar();
			stopCalendar = store.dispatch(followCalendar());
			retrySave();
		});
		return () => {
			clearInterval(retries);
			stopCalendar();
			subscription.remove();
		};
	}, [store]);

	if (!running || !(fontsLoaded || fontError)) return null;
	return (
		<Provider store={store}>
			<ServicesContext value={running}>{children}</ServicesContext>
		</Provider>
	);
}
