import { useRef, type ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import AppText from "../AppText";
import FieldError from "./FieldError";
import { useFormMark } from "./useFormMark";

type Props = { label?: string; error?: string; style?: StyleProp<ViewStyle>; children: ReactNode };

/** A label, one or more controls, and their error. */
export default function Field({ label, error, style, children }: Props): ReactNode {
	const view = useRef<View>(null);
	useFormMark(view, "invalid", !!error);
	return (
		<View ref={view} collapsable={false} style={[styles.field, style]}>
			{label !== undefined && (
				<AppText variant="label" tone="muted">
					{label}
				</AppText>
			)}
			{children}
			<FieldError error={error} />
		</View>
	);
}

const styles = StyleSheet.create({ field: { gap: 6 } });
