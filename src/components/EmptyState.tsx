import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { layout, space } from "../theme";
import AppText from "./AppText";
import type { IconName } from "./Icon";
import Vignette from "./scene/Vignette";
import { useIsLowScreen } from "./useIsLowScreen";

type Props = { icon: IconName; title: string; message?: string; /** The button. */ children?: ReactNode };

export default function EmptyState({ icon, title, message, children }: Props): ReactNode {
	const low = useIsLowScreen(600);
	return (
		<View style={styles.state}>
			{!low && <Vignette icon={icon} />}
			<AppText variant="subtitle" center style={styles.text}>
				{title}
			</AppText>
			{message !== undefined && (
				<AppText variant="small" tone="muted" center style={styles.text}>
					{message}
				</AppText>
			)}
			<View style={styles.action}>{children}</View>
		</View>
	);
}

const styles = StyleSheet.create({
	state: { ...layout.center, flexGrow: 1, gap: space.sm, padding: space.md },
	text: { width: "100%", maxWidth: 320 },
	action: { marginTop: space.sm, gap: space.sm, maxWidth: "100%" },
});
