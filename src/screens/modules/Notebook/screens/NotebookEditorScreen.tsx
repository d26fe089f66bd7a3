import type { ReactNode } from "react";

export default function NotebookEditorScreen(): ReactNode {
	return null;
}
