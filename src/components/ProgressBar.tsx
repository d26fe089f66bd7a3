import type { ReactNode } from "react";
import { View } from "react-native";
import { radius, themedStyles } from "../theme";

type Props = {
	done: number;
	total: number;
	/** Leave it out where text beside the bar gives the same figures. */
	label?: string;
	height?: number;
};

export default function ProgressBar({ done, total, label, height = 6 }: Props): ReactNode {
	const styles = useStyles();
	const percent = total > 0 ? Math.min(100, Math.round((100 * done) / total)) : 0;
	return (
		<View
			role="progressbar"
			aria-hidden={!label}
			aria-label={label}
			aria-valuemin={0}
			aria-valuemax={100}
			aria-valuenow={percent}
			style={[styles.track, { height }]}
		>
			<View style={[styles.done, { width: `${percent}%` }]} />
		</View>
	);
}

const useStyles = themedStyles((palette) => ({
	track: { backgroundColor: palette.border, borderRadius: radius.round, overflow: "hidden" },
	done: { backgroundColor: palette.accent, borderRadius: radius.round, height: "100%" },
}));
