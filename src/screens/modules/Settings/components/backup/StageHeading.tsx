import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "../../../../../components/AppText";
import type { IconName } from "../../../../../components/Icon";
import Vignette from "../../../../../components/scene/Vignette";
import { space } from "../../../../../theme";
import StageTitle from "./StageTitle";
import { useIsLowScreen } from "../../../../../components/useIsLowScreen";

export type StageHeadingProps = { icon: IconName; title: string; message: string };

export default function StageHeading({ icon, title, message }: StageHeadingProps): ReactNode {
	const roomy = !useIsLowScreen(560);
	return (
		<View style={styles.heading}>
			{roomy && <Vignette icon={icon} />}
			<View style={styles.words}>
				<StageTitle title={title} center />
				<AppText variant="small" tone="muted" center>
					{message}
				</AppText>
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	heading: { alignItems: "center", gap: space.sm, paddingBottom: space.sm },
	words: { width: "100%", maxWidth: 420, gap: space.sm },
});
