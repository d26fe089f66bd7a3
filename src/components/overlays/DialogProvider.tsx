import { useMemo, useState, type ReactNode } from "react";
import { DialogHostContext, OnHiddenContext, OpenDialogContext, type DialogHost } from "./dialogContext";
import { createPresenter, type Shown } from "./presenter";

type Props = { children: ReactNode };

export default function DialogProvider({ children }: Props): ReactNode {
	const [shown, show] = useState<Shown>();
	const [outlets, setOutlets] = useState<string[]>([]);
	const [host] = useState<DialogHost>(() => ({
		present: createPresenter(show),
		addOutlet(id) {
			setOutlets((others) => [...others, id]);
			return () => setOutlets((all) => all.filter((each) => each !== id));
		},
	}));
	const open = useMemo(() => {
		const dialog = shown && (
			<OnHiddenContext key={shown.turn} value={shown.onHidden}>
				{shown.dialog}
			</OnHiddenContext>
		);
		return { dialog, outlet: outlets.at(-1) };
	}, [shown, outlets]);
	return (
		<DialogHostContext value={host}>
			<OpenDialogContext value={open}>{children}</OpenDialogContext>
			{!open.outlet && open.dialog}
		</DialogHostContext>
	);
}
