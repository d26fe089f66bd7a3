import type { ReactNode } from "react";

export default function SpeciesDetailScreen(): ReactNode {
	return null;
}
