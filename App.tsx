import type { ReactNode } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import DialogProvider from "./src/components/overlays/DialogProvider";
import LocaleProvider from "./src/components/providers/LocaleProvider";
import ServicesProvider from "./src/components/providers/ServicesProvider";
import ThemeProvider from "./src/components/providers/ThemeProvider";
import RootStack from "./src/navigation/RootStack";
import RecoveryScreen from "./src/screens/recovery/RecoveryScreen";
import type { Services } from "./src/services";
import { layout } from "./src/theme";

type Props = { services: Services };

export default function App({ services }: Props): ReactNode {
	return (
		<GestureHandlerRootView style={layout.fill}>
			<SafeAreaProvider>
				<ServicesProvider services={services}>
					<LocaleProvider>
						<ThemeProvider>
							<ErrorBoundary FallbackComponent={RecoveryScreen}>
								<DialogProvider>
									<RootStack />
								</DialogProvider>
							</ErrorBoundary>
						</ThemeProvider>
					</LocaleProvider>
				</ServicesProvider>
			</SafeAreaProvider>
		</GestureHandlerRootView>
	);
}
