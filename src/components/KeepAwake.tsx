import { useKeepAwake } from "expo-keep-awake";
import type { ReactNode } from "react";

/** Keeps the screen lit while it is mounted. */
export default function KeepAwake(): ReactNode {
	useKeepAwake(undefined, { suppressDeactivateWarnings: true });
	return null;
}
