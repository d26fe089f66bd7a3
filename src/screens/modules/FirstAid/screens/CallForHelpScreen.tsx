import type { ReactNode } from "react";

export default function CallForHelpScreen(): ReactNode {
	return null;
}
