import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import ActionRow from "../../../../components/ActionRow";
import Button from "../../../../components/Button";
import FactRow from "../../../../components/FactRow";
import ScrollPage from "../../../../components/frame/ScrollPage";
import RowsCard from "../../../../components/RowsCard";
import SectionHeading from "../../../../components/SectionHeading";
import { useRootNavigation } from "../../../../components/useRootNavigation";
import { placeOf } from "../../../../domain/place";
import { MAX_PHOTOS, type NotebookEntry } from "../../../../domain/records/notebook";
import { useFormat } from "../../../../i18n/locale";
import { useRecord } from "../../../../store/hooks";
import { space } from "../../../../theme";
import { useDeleteEntry } from "../useDeleteEntry";
import { useEntryAlbum } from "../useEntryAlbum";
import { usePhotos } from "../usePhotos";
import EntryHeroCard from "./EntryHeroCard";
import NotesCard from "./NotesCard";
import PhotoGrid from "./PhotoGrid";
import PhotoViewer from "./PhotoViewer";

type Props = { entry: NotebookEntry; resumed: boolean; onEdit(): void };

export default function EntryPage({ entry, resumed, onEdit }: Props): ReactNode {
	const { t } = useTranslation();
	const format = useFormat();
	const navigation = useRootNavigation();
	const deleteEntry = useDeleteEntry();
	const trip = useRecord("trips", entry.tripId);
	const photos = usePhotos(entry.id);
	const album = useEntryAlbum(entry, photos ?? [], resumed);
	const [viewing, setViewing] = useState<number>();
	const place = placeOf(entry);
	const number = album.photos.length;

	return (
		<ScrollPage>
			<EntryHeroCard entry={entry} onOpenCover={number > 0 ? () => setViewing(0) : undefined} />
			{entry.notes ? (
				<NotesCard notes={entry.notes} />
			) : (
				<RowsCard>
					<ActionRow icon="pencil" label={t("notebook.addNotes")} detail={t("notebook.notesHint")} onPress={onEdit} />
				</RowsCard>
			)}
			{photos && (
				<View style={styles.photos}>
					<SectionHeading
						title={t("notebook.photos.title")}
						note={number > 0 ? t("notebook.photos.position", { number, total: MAX_PHOTOS }) : undefined}
					/>
					<PhotoGrid album={album} onOpen={setViewing} />
				</View>
			)}
			{(place || trip) && (
				<RowsCard>
					{place && <FactRow icon="location-outline" label={t("location.label")} value={format.place(place)} />}
					{trip && (
						<ActionRow
							icon="trail-sign-outline"
							label={t("notebook.openTrip")}
							detail={`${trip.name}\n${format.dayRange(trip.arrivalDate, trip.departureDate)}`}
							onPress={() => navigation.navigate("Trip", { tripId: trip.id }, { pop: true })}
						/>
					)}
				</RowsCard>
			)}
			<Button
				kind="danger"
				icon="trash-outline"
				label={t("notebook.delete")}
				onPress={async () => (await deleteEntry(entry)) && navigation.goBack()}
			/>
			{viewing !== undefined && <PhotoViewer album={album} start={viewing} onClose={() => setViewing(undefined)} />}
		</ScrollPage>
	);
}

const styles = StyleSheet.create({ photos: { marginTop: -space.xs, marginBottom: space.xs } });
