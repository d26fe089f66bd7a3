import type { ReactNode } from "react";
import { layout, radius, themedStyles, type Tone } from "../theme";
import Icon, { type IconName } from "./Icon";
import Tap, { type TapProps } from "./Tap";

type Props = TapProps & { icon: IconName; label: string; tone?: Tone; size?: number; filled?: boolean };

export default function IconButton({ icon, label, tone, size = 24, filled, style, ...props }: Props): ReactNode {
	const styles = useStyles();
	return (
		<Tap aria-label={label} {...props} style={[layout.center, filled && styles.filled, style]}>
			<Icon name={icon} size={size} tone={filled ? "onAccent" : tone} />
		</Tap>
	);
}

const useStyles = themedStyles((palette) => ({
	filled: { backgroundColor: palette.accent, borderRadius: radius.round },
}));
