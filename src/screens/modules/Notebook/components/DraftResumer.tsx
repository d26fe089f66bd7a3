import type { ReactNode } from "react";

export default function DraftResumer(): ReactNode {
	return null;
}
