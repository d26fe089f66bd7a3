import { use, useEffect, useId, type ReactNode } from "react";
import { DialogHostContext, OpenDialogContext } from "./dialogContext";

/** Dialogs open inside the newest outlet. A sheet has one, since iOS shows a modal over another only from within it. */
export default function DialogOutlet(): ReactNode {
	const id = useId();
	const host = use(DialogHostContext);
	const { dialog, outlet } = use(OpenDialogContext);
	useEffect(() => host?.addOutlet(id), [host, id]);
	return outlet === id ? dialog : null;
}
