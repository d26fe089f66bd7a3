import type { ReactNode } from "react";
import type { FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { SafeAreaView } from "react-native-safe-area-context";
import Button from "../../components/Button";
import EmptyState from "../../components/EmptyState";
import ScrollPage from "../../components/frame/ScrollPage";
import { layout, usePalette } from "../../theme";

/** Stands in for the whole app after a screen has crashed. The store lives above it and is untouched. */
export default function RecoveryScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
	const { t } = useTranslation();
	return (
		<SafeAreaView style={[layout.fill, { backgroundColor: usePalette().page }]}>
			<ScrollPage>
				<EmptyState icon="compass-outline" title={t("storage.crash.title")} message={t("storage.crash.message")}>
					<Button label={t("storage.crash.action")} onPress={() => resetErrorBoundary()} />
				</EmptyState>
			</ScrollPage>
		</SafeAreaView>
	);
}
