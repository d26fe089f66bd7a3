import { checkLimit } from "./limits";
import { orRefuse, Refusal } from "./refusal";

// fflate reads a zip's directory only from memory. Its streaming reader looks for the next header's signature instead,
// which a photo can hold by chance. So the directory is read here, and fflate is handed each file's exact bytes.

export type ByteSource = { size: number; read(offset: number, length: number): Promise<Uint8Array> };

export type ZipListing = {
	encrypted: boolean;
	method: number;
	crc: number;
	size: number;
	packedSize: number;
	headerAt: number;
};

const LOCAL_HEADER = { signature: 0x04034b50, length: 30 };
const LISTING = { signature: 0x02014b50, length: 46 };
const END = { signature: 0x06054b50, length: 22 };
const ZIP64_LOCATOR = { signature: 0x07064b50, length: 20 };
const ZIP64_END_LENGTH = 56;
const ZIP64_EXTRA = 1;
const IN_ZIP64_EXTRA = 0xffffffff;
const LONGEST_COMMENT = 0xffff;
/** With its name and extra fields, on average. */
const LONGEST_LISTING = 300;

/** Little-endian numbers. Reading past the end throws a RangeError. */
class Fields {
	private readonly view: DataView;
	constructor(readonly bytes: Uint8Array) {
		this.view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
	}
	u16 = (at: number): number => this.view.getUint16(at, true);
	u32 = (at: number): number => this.view.getUint32(at, true);
	u64 = (at: number): number => this.u32(at) + this.u32(at + 4) * 2 ** 32;
}

async function fieldsAt(source: ByteSource, offset: number, length: number): Promise<Fields> {
	if (offset + length > source.size) throw new Refusal({ kind: "truncated" });
	return new Fields(await source.read(offset, length));
}

async function findDirectory(source: ByteSource): Promise<{ count: number; length: number; offset: number }> {
	const tailLength = Math.min(source.size, ZIP64_LOCATOR.length + END.length + LONGEST_COMMENT);
	const tail = await fieldsAt(source, source.size - tailLength, tailLength);
	let end = tailLength - END.length;
	while (end >= 0 && tail.u32(end) !== END.signature) end--;
	if (end < 0) {
		const startsAsZip = (await fieldsAt(source, 0, 4)).u32(0) === LOCAL_HEADER.signature;
		throw new Refusal({ kind: startsAsZip ? "truncated" : "foreign" });
	}
	const locator = end - ZIP64_LOCATOR.length;
	if (locator < 0 || tail.u32(locator) !== ZIP64_LOCATOR.signature) {
		return { count: tail.u16(end + 10), length: tail.u32(end + 12), offset: tail.u32(end + 16) };
	}
	const wide = await fieldsAt(source, tail.u64(locator + 8), ZIP64_END_LENGTH);
	return { count: wide.u64(32), length: wide.u64(40), offset: wide.u64(48) };
}

function listingsIn(directory: Fields): Map<string, ZipListing> {
	const { bytes, u16, u32, u64 } = directory;
	const decoder = new TextDecoder();
	const listings = new Map<string, ZipListing>();
	for (let at = 0; at < bytes.length;) {
		if (u32(at) !== LISTING.signature) throw new RangeError("Not a listing");
		const nameEnd = at + LISTING.length + u16(at + 28);
		const extraEnd = nameEnd + u16(at + 30);
		let extra = nameEnd;
		while (extra + 4 <= extraEnd && u16(extra) !== ZIP64_EXTRA) extra += 4 + u16(extra + 2);
		// The Zip64 field holds only the numbers that did not fit, in the order of the calls below.
		let widened = 0;
		const wide = (value: number): number => (value === IN_ZIP64_EXTRA ? u64(extra + 4 + 8 * widened++) : value);
		// Windows PowerShell writes backslashes.
		listings.set(decoder.decode(bytes.subarray(at + LISTING.length, nameEnd)).replaceAll("\\", "/"), {
			encrypted: (u16(at + 8) & 1) === 1,
			method: u16(at + 10),
			crc: u32(at + 16),
			size: wide(u32(at + 24)),
			packedSize: wide(u32(at + 20)),
			headerAt: wide(u32(at + 42)),
		});
		at = extraEnd + u16(at + 32);
	}
	return listings;
}

/** A zip's files by path. Only the end of the zip is read. */
export async function readDirectory(source: ByteSource): Promise<Map<string, ZipListing>> {
	const { count, length, offset } = await findDirectory(source);
	if (offset + length > source.size) throw new Refusal({ kind: "truncated" });
	checkLimit("files", Math.max(count, length / LONGEST_LISTING));
	const directory = await fieldsAt(source, offset, length);
	return orRefuse({ kind: "truncated" }, () => listingsIn(directory));
}

/** A file's bytes as they lie in the zip, or undefined if its header is not where the directory says. */
export async function readPacked(
	source: ByteSource,
	{ headerAt, packedSize }: ZipListing,
): Promise<Uint8Array | undefined> {
	const header = await fieldsAt(source, headerAt, LOCAL_HEADER.length);
	const start = headerAt + LOCAL_HEADER.length + header.u16(26) + header.u16(28);
	const sound = header.u32(0) === LOCAL_HEADER.signature && start + packedSize <= source.size;
	return sound ? source.read(start, packedSize) : undefined;
}
