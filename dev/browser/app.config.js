module.exports = {
	name: "Campluna",
	slug: "campluna",
	platforms: ["web"],
	web: { output: "single", favicon: require.resolve("../../assets/brand/favicon.png") },
};
