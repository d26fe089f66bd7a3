import { useMemo, useState, type ReactNode } from "react";
import { Keyboard } from "react-native";
import { DialogHostContext, OpenDialogContext, type DialogHost } from "./dialogContext";

/** iOS drops a sheet or picker that is presented while a dialog is still being taken down. */
const TAKEDOWN_MS = 50;

type Props = { children: ReactNode };

export default function DialogProvider({ children }: Props): ReactNode {
	const [dialog, setDialog] = useState<ReactNode>();
	const [outlets, setOutlets] = useState<string[]>([]);
	const [host] = useState<DialogHost>({
		present: (render) =>
			new Promise((resolve) => {
				Keyboard.dismiss();
				setDialog(
					render((value) => {
						setDialog(undefined);
						setTimeout(() => resolve(value), TAKEDOWN_MS);
					}),
				);
			}),
		addOutlet(id) {
			setOutlets((others) => [...others, id]);
			return () => setOutlets((all) => all.filter((each) => each !== id));
		},
	});
	const open = useMemo(() => ({ dialog, outlet: outlets.at(-1) }), [dialog, outlets]);
	return (
		<DialogHostContext value={host}>
			<OpenDialogContext value={open}>{children}</OpenDialogContext>
			{!open.outlet && dialog}
		</DialogHostContext>
	);
}
