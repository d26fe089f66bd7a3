import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { layout, radius, space, usePalette } from "../theme";
import AppText from "./AppText";
import Icon, { type IconName } from "./Icon";
import Tap, { type TapProps } from "./Tap";

const KINDS = {
	filled: { ground: "accent", tone: "onAccent" },
	tinted: { ground: "accentTint", tone: "accent" },
	neutral: { ground: "chip", tone: "text" },
	plain: { ground: undefined, tone: "accent" },
	danger: { ground: "dangerTint", tone: "danger" },
	urgent: { ground: "danger", tone: "onAccent" },
} as const;

type Props = TapProps & {
	label: string;
	kind?: keyof typeof KINDS;
	icon?: IconName;
	compact?: boolean;
	busy?: boolean;
};

export default function Button({ label, kind = "filled", icon, compact, busy, style, ...props }: Props): ReactNode {
	const palette = usePalette();
	const { ground, tone } = KINDS[kind];
	return (
		<Tap
			aria-label={label}
			aria-busy={busy}
			{...props}
			disabled={busy || props.disabled}
			style={[styles.button, !compact && styles.tall, ground && { backgroundColor: palette[ground] }, style]}
		>
			{busy && <ActivityIndicator aria-label={label} color={palette[tone]} />}
			{!busy && icon && <Icon name={icon} tone={tone} size={compact ? 18 : 20} />}
			<AppText variant={compact ? "smallStrong" : "strong"} tone={tone} center style={layout.shrink}>
				{label}
			</AppText>
		</Tap>
	);
}

const styles = StyleSheet.create({
	button: {
		...layout.row,
		justifyContent: "center",
		borderRadius: radius.field,
		paddingHorizontal: space.md,
		paddingVertical: space.sm,
	},
	tall: { minHeight: 50 },
});
