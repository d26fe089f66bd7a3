import type { ReactNode } from "react";

export default function BackupSection(): ReactNode {
	return null;
}
