// Written by scripts/plates.ts.
import type { Pictures } from "../../../domain/fieldGuide/pictures";

export const FILES: Record<string, { thumbnail(): number; pictures(): Pictures }> = {
	"alces-alces": {
		thumbnail: () => require("../../../../assets/thumbnails/alces-alces.webp"),
		pictures: () => require("./alces-alces.generated.json"),
	},
	"amblyomma-americanum": {
		thumbnail: () => require("../../../../assets/thumbnails/amblyomma-americanum.webp"),
		pictures: () => require("./amblyomma-americanum.generated.json"),
	},
	"anas-platyrhynchos": {
		thumbnail: () => require("../../../../assets/thumbnails/anas-platyrhynchos.webp"),
		pictures: () => require("./anas-platyrhynchos.generated.json"),
	},
	"apis-mellifera": {
		thumbnail: () => require("../../../../assets/thumbnails/apis-mellifera.webp"),
		pictures: () => require("./apis-mellifera.generated.json"),
	},
	"ardea-herodias": {
		thumbnail: () => require("../../../../assets/thumbnails/ardea-herodias.webp"),
		pictures: () => require("./ardea-herodias.generated.json"),
	},
	"atropa-belladonna": {
		thumbnail: () => require("../../../../assets/thumbnails/atropa-belladonna.webp"),
		pictures: () => require("./atropa-belladonna.generated.json"),
	},
	"betula-papyrifera": {
		thumbnail: () => require("../../../../assets/thumbnails/betula-papyrifera.webp"),
		pictures: () => require("./betula-papyrifera.generated.json"),
	},
	"branta-canadensis": {
		thumbnail: () => require("../../../../assets/thumbnails/branta-canadensis.webp"),
		pictures: () => require("./branta-canadensis.generated.json"),
	},
	"bubo-virginianus": {
		thumbnail: () => require("../../../../assets/thumbnails/bubo-virginianus.webp"),
		pictures: () => require("./bubo-virginianus.generated.json"),
	},
	"canis-latrans": {
		thumbnail: () => require("../../../../assets/thumbnails/canis-latrans.webp"),
		pictures: () => require("./canis-latrans.generated.json"),
	},
	"centruroides-sculpturatus": {
		thumbnail: () => require("../../../../assets/thumbnails/centruroides-sculpturatus.webp"),
		pictures: () => require("./centruroides-sculpturatus.generated.json"),
	},
	"cicuta-maculata": {
		thumbnail: () => require("../../../../assets/thumbnails/cicuta-maculata.webp"),
		pictures: () => require("./cicuta-maculata.generated.json"),
	},
	"conium-maculatum": {
		thumbnail: () => require("../../../../assets/thumbnails/conium-maculatum.webp"),
		pictures: () => require("./conium-maculatum.generated.json"),
	},
	"corvus-corax": {
		thumbnail: () => require("../../../../assets/thumbnails/corvus-corax.webp"),
		pictures: () => require("./corvus-corax.generated.json"),
	},
	"culex-pipiens": {
		thumbnail: () => require("../../../../assets/thumbnails/culex-pipiens.webp"),
		pictures: () => require("./culex-pipiens.generated.json"),
	},
	"cyanocitta-cristata": {
		thumbnail: () => require("../../../../assets/thumbnails/cyanocitta-cristata.webp"),
		pictures: () => require("./cyanocitta-cristata.generated.json"),
	},
	"danaus-plexippus": {
		thumbnail: () => require("../../../../assets/thumbnails/danaus-plexippus.webp"),
		pictures: () => require("./danaus-plexippus.generated.json"),
	},
	"dermacentor-variabilis": {
		thumbnail: () => require("../../../../assets/thumbnails/dermacentor-variabilis.webp"),
		pictures: () => require("./dermacentor-variabilis.generated.json"),
	},
	"digitalis-purpurea": {
		thumbnail: () => require("../../../../assets/thumbnails/digitalis-purpurea.webp"),
		pictures: () => require("./digitalis-purpurea.generated.json"),
	},
	"eptesicus-fuscus": {
		thumbnail: () => require("../../../../assets/thumbnails/eptesicus-fuscus.webp"),
		pictures: () => require("./eptesicus-fuscus.generated.json"),
	},
	"erithacus-rubecula": {
		thumbnail: () => require("../../../../assets/thumbnails/erithacus-rubecula.webp"),
		pictures: () => require("./erithacus-rubecula.generated.json"),
	},
	"gavia-immer": {
		thumbnail: () => require("../../../../assets/thumbnails/gavia-immer.webp"),
		pictures: () => require("./gavia-immer.generated.json"),
	},
	"haliaeetus-leucocephalus": {
		thumbnail: () => require("../../../../assets/thumbnails/haliaeetus-leucocephalus.webp"),
		pictures: () => require("./haliaeetus-leucocephalus.generated.json"),
	},
	"heracleum-mantegazzianum": {
		thumbnail: () => require("../../../../assets/thumbnails/heracleum-mantegazzianum.webp"),
		pictures: () => require("./heracleum-mantegazzianum.generated.json"),
	},
	"ixodes-scapularis": {
		thumbnail: () => require("../../../../assets/thumbnails/ixodes-scapularis.webp"),
		pictures: () => require("./ixodes-scapularis.generated.json"),
	},
	"latrodectus-mactans": {
		thumbnail: () => require("../../../../assets/thumbnails/latrodectus-mactans.webp"),
		pictures: () => require("./latrodectus-mactans.generated.json"),
	},
	"loxosceles-reclusa": {
		thumbnail: () => require("../../../../assets/thumbnails/loxosceles-reclusa.webp"),
		pictures: () => require("./loxosceles-reclusa.generated.json"),
	},
	"mephitis-mephitis": {
		thumbnail: () => require("../../../../assets/thumbnails/mephitis-mephitis.webp"),
		pictures: () => require("./mephitis-mephitis.generated.json"),
	},
	"odocoileus-virginianus": {
		thumbnail: () => require("../../../../assets/thumbnails/odocoileus-virginianus.webp"),
		pictures: () => require("./odocoileus-virginianus.generated.json"),
	},
	"pastinaca-sativa": {
		thumbnail: () => require("../../../../assets/thumbnails/pastinaca-sativa.webp"),
		pictures: () => require("./pastinaca-sativa.generated.json"),
	},
	"perisoreus-canadensis": {
		thumbnail: () => require("../../../../assets/thumbnails/perisoreus-canadensis.webp"),
		pictures: () => require("./perisoreus-canadensis.generated.json"),
	},
	"poecile-atricapillus": {
		thumbnail: () => require("../../../../assets/thumbnails/poecile-atricapillus.webp"),
		pictures: () => require("./poecile-atricapillus.generated.json"),
	},
	"procyon-lotor": {
		thumbnail: () => require("../../../../assets/thumbnails/procyon-lotor.webp"),
		pictures: () => require("./procyon-lotor.generated.json"),
	},
	"puma-concolor": {
		thumbnail: () => require("../../../../assets/thumbnails/puma-concolor.webp"),
		pictures: () => require("./puma-concolor.generated.json"),
	},
	"simulium-venustum": {
		thumbnail: () => require("../../../../assets/thumbnails/simulium-venustum.webp"),
		pictures: () => require("./simulium-venustum.generated.json"),
	},
	"solenopsis-invicta": {
		thumbnail: () => require("../../../../assets/thumbnails/solenopsis-invicta.webp"),
		pictures: () => require("./solenopsis-invicta.generated.json"),
	},
	"sus-scrofa": {
		thumbnail: () => require("../../../../assets/thumbnails/sus-scrofa.webp"),
		pictures: () => require("./sus-scrofa.generated.json"),
	},
	"tamias-striatus": {
		thumbnail: () => require("../../../../assets/thumbnails/tamias-striatus.webp"),
		pictures: () => require("./tamias-striatus.generated.json"),
	},
	"toxicodendron-diversilobum": {
		thumbnail: () => require("../../../../assets/thumbnails/toxicodendron-diversilobum.webp"),
		pictures: () => require("./toxicodendron-diversilobum.generated.json"),
	},
	"toxicodendron-radicans": {
		thumbnail: () => require("../../../../assets/thumbnails/toxicodendron-radicans.webp"),
		pictures: () => require("./toxicodendron-radicans.generated.json"),
	},
	"toxicodendron-vernix": {
		thumbnail: () => require("../../../../assets/thumbnails/toxicodendron-vernix.webp"),
		pictures: () => require("./toxicodendron-vernix.generated.json"),
	},
	"turdus-migratorius": {
		thumbnail: () => require("../../../../assets/thumbnails/turdus-migratorius.webp"),
		pictures: () => require("./turdus-migratorius.generated.json"),
	},
	"typha-latifolia": {
		thumbnail: () => require("../../../../assets/thumbnails/typha-latifolia.webp"),
		pictures: () => require("./typha-latifolia.generated.json"),
	},
	"ursus-americanus": {
		thumbnail: () => require("../../../../assets/thumbnails/ursus-americanus.webp"),
		pictures: () => require("./ursus-americanus.generated.json"),
	},
	"ursus-arctos": {
		thumbnail: () => require("../../../../assets/thumbnails/ursus-arctos.webp"),
		pictures: () => require("./ursus-arctos.generated.json"),
	},
	"urtica-dioica": {
		thumbnail: () => require("../../../../assets/thumbnails/urtica-dioica.webp"),
		pictures: () => require("./urtica-dioica.generated.json"),
	},
	"vespula-germanica": {
		thumbnail: () => require("../../../../assets/thumbnails/vespula-germanica.webp"),
		pictures: () => require("./vespula-germanica.generated.json"),
	},
	"vulpes-vulpes": {
		thumbnail: () => require("../../../../assets/thumbnails/vulpes-vulpes.webp"),
		pictures: () => require("./vulpes-vulpes.generated.json"),
	},
};
