import type { ReactNode } from "react";

export default function ChecklistsScreen(): ReactNode {
	return null;
}
