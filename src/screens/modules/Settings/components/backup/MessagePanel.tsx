import type { ReactNode } from "react";
import StageHeading, { type StageHeadingProps } from "./StageHeading";
import StagePanel from "./StagePanel";

type Props = StageHeadingProps & { /** The buttons. */ children: ReactNode };

export default function MessagePanel({ children, ...heading }: Props): ReactNode {
	return (
		<StagePanel buttons={children}>
			<StageHeading {...heading} />
		</StagePanel>
	);
}
