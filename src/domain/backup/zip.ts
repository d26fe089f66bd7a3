import { buf as crc32 } from "crc-32";
import { Inflate, Zip, ZipPassThrough } from "fflate";
import { checkFileSize, checkLimit } from "./limits";
import { Refusal } from "./refusal";
import { readPacked, type ByteSource, type ZipListing } from "./zipDirectory";

const STORED = 0;
const DEFLATED = 8;
/** Deflate can swell a thousandfold, so a file that lies about its size is stopped after a piece this long. */
const INFLATE_PIECE = 16_384;

/** Writes a zip piece by piece, holding none of it. Nothing is compressed: photos do not shrink, and it is slow. */
export class ZipWriter {
	size = 0;
	private readonly zip: Zip;

	constructor(write: (bytes: Uint8Array) => void) {
		this.zip = new Zip((error, bytes) => {
			if (error) throw error;
			checkLimit("totalBytes", (this.size += bytes.length));
			if (bytes.length > 0) write(bytes);
		});
	}

	/** Begins a file. Its last piece must be pushed before the next file is begun. */
	begin(name: string): Pick<ZipPassThrough, "push"> {
		const file = new ZipPassThrough(name);
		this.zip.add(file);
		return file;
	}

	add(name: string, bytes: Uint8Array): void {
		checkFileSize(name, bytes.length);
		this.begin(name).push(bytes, true);
	}

	end(): void {
		this.zip.end();
	}
}

/** Refuses a file that `unpack` could not give, from its listing alone. */
export function checkListing(file: string, { encrypted, method, size, packedSize }: ZipListing): void {
	if (encrypted) throw new Refusal({ kind: "locked" });
	if (method !== STORED && method !== DEFLATED) throw new Refusal({ kind: "compression" });
	checkFileSize(file, Math.max(size, packedSize));
}

function inflate(packed: Uint8Array, size: number): Uint8Array | undefined {
	const bytes = new Uint8Array(size);
	let filled = 0;
	const stream = new Inflate((piece) => {
		bytes.set(piece, filled);
		filled += piece.length;
	});
	try {
		for (let at = 0; at < packed.length; at += INFLATE_PIECE) {
			stream.push(packed.subarray(at, at + INFLATE_PIECE), at + INFLATE_PIECE >= packed.length);
		}
		return bytes;
	} catch {
		return undefined;
	}
}

/** One file of a zip, or undefined if it does not match its checksum. */
export async function unpack(source: ByteSource, listing: ZipListing): Promise<Uint8Array | undefined> {
	const packed = await readPacked(source, listing);
	const bytes = packed && listing.method === DEFLATED ? inflate(packed, listing.size) : packed;
	return bytes?.length === listing.size && crc32(bytes) >>> 0 === listing.crc ? bytes : undefined;
}
