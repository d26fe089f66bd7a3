import type { ReactNode } from "react";

export default function ChecklistDetailScreen(): ReactNode {
	return null;
}
