import type { ReactNode } from "react";

export default function NotebookEntryScreen(): ReactNode {
	return null;
}
