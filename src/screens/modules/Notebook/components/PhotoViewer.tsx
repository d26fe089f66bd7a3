import { useLayoutEffect, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Button from "../../../../components/Button";
import TitleRow from "../../../../components/frame/TitleRow";
import IconButton from "../../../../components/IconButton";
import { useDialogs } from "../../../../components/overlays/useDialogs";
import { useServices } from "../../../../components/providers/useServices";
import { layout, space } from "../../../../theme";
import type { Album } from "../useEntryAlbum";
import Filmstrip from "./Filmstrip";
import PhotoImage from "./PhotoImage";
import PinchView from "./PinchView";
import ViewerFrame from "./ViewerFrame";

/** Below this height, as on a phone held sideways, the photo gets all the room under the title. */
const ROOMY_HEIGHT = 480;

type Props = { album: Album; start: number; onClose(): void };

export default function PhotoViewer({ album, start, onClose }: Props): ReactNode {
	const { t } = useTranslation();
	const { Pager } = useServices();
	const dialogs = useDialogs();
	const roomy = useWindowDimensions().height >= ROOMY_HEIGHT;
	const { photos } = album;
	const total = photos.length;
	const [shown, setShown] = useState({ id: photos[start]?.id, page: start });
	const [jumps, setJumps] = useState(0);
	// The view follows a photo that moves, and stays in the place of one that is removed.
	const found = photos.findIndex(({ id }) => id === shown.id);
	const page = found >= 0 ? found : Math.min(shown.page, total - 1);
	const photo = photos[page];
	// A pager can only be told its page as it mounts, and the one that it replaces may still report a last scroll.
	const pagerKey = [jumps, ...photos.map(({ id }) => id)].join();
	const mountedPager = useRef(pagerKey);
	useLayoutEffect(() => void (mountedPager.current = pagerKey), [pagerKey]);
	if (!photo) return null;

	const turnTo = (next: number): void => setShown({ id: photos[next]?.id, page: next });
	const jumpTo = (next: number): void => {
		turnTo(next);
		setJumps(jumps + 1);
	};
	const makeCover = (): void => {
		turnTo(page);
		album.makeCover(photo);
	};
	const remove = async (): Promise<void> => {
		const agreed = await dialogs.confirm({
			title: t("notebook.photos.removeTitle"),
			message: t("notebook.photos.removeMessage"),
			confirm: t("notebook.photos.remove"),
			destructive: true,
		});
		if (!agreed) return;
		if (total === 1) onClose();
		album.remove(photo);
	};

	const actions = (
		<View style={[styles.actions, roomy && styles.footer]}>
			<Button
				compact
				kind="tinted"
				icon={page === 0 ? "checkmark" : "image-outline"}
				label={t(page === 0 ? "notebook.photos.cover" : "notebook.photos.makeCover")}
				disabled={page === 0}
				onPress={makeCover}
				style={styles.wide}
			/>
			<Button compact kind="danger" icon="trash-outline" label={t("notebook.photos.remove")} onPress={remove} />
		</View>
	);

	return (
		<ViewerFrame onClose={onClose}>
			<TitleRow
				title={t("notebook.photos.position", { number: page + 1, total })}
				left={<IconButton icon="close" size={26} label={t("common.close")} onPress={onClose} />}
				right={!roomy && actions}
			/>
			<Pager
				key={pagerKey}
				initialPage={page}
				onPageChange={(next) => mountedPager.current === pagerKey && turnTo(next)}
				style={layout.fill}
			>
				{photos.map(({ id, localUri }, index) => (
					<View
						key={id}
						accessible
						role="img"
						aria-label={t("notebook.photos.label", { number: index + 1, total })}
						collapsable={false}
						style={styles.page}
					>
						{Math.abs(index - page) <= 1 && (
							<PinchView>
								<PhotoImage whole name={localUri} copy="full" />
							</PinchView>
						)}
					</View>
				))}
			</Pager>
			{roomy && total > 1 && <Filmstrip photos={photos} current={page} onChoose={jumpTo} />}
			{roomy && actions}
		</ViewerFrame>
	);
}

const styles = StyleSheet.create({
	page: { width: "100%", height: "100%" },
	actions: { flexDirection: "row", gap: space.sm },
	footer: { ...layout.column, maxWidth: 420, padding: space.md },
	wide: { flexGrow: 1, flexShrink: 1 },
});
