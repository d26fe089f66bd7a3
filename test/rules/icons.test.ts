import path from "node:path";
import sharp from "sharp";
import app from "../../app.json";

const open = (file) => sharp(path.join(__dirname, "../..", file));

test("the store icon is an opaque square of 1024 pixels", async () => {
	expect(await open(app.expo.icon).metadata()).toMatchObject({ width: 1024, height: 1024, hasAlpha: false });
});

test.each(["foregroundImage", "monochromeImage"])(
	"the adaptive %s fills the safe zone and stays in it",
	async (layer) => {
		const { data, info } = await open(app.expo.android.adaptiveIcon[layer])
			.extractChannel("alpha")
			.raw()
			.toBuffer({ resolveWithObject: true });
		const centre = info.width / 2;
		const radiusAt = (index) => Math.hypot((index % info.width) - centre, Math.floor(index / info.width) - centre);
		const reach = data.reduce((farthest, alpha, index) => (alpha ? Math.max(farthest, radiusAt(index)) : farthest), 0);
		const diameterDp = (reach / centre) * 108;
		expect(diameterDp).toBeGreaterThan(48);
		expect(diameterDp).toBeLessThanOrEqual(66);
	},
);
