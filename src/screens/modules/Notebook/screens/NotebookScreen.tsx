import type { ReactNode } from "react";

export default function NotebookScreen(): ReactNode {
	return null;
}
