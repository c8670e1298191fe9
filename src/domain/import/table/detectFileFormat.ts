import { ImportError } from "../importError";

const ZIP_SIGNATURE = "PK\x03\x04";
const PDF_SIGNATURE = "%PDF-";

// A compound file holds a legacy workbook, or an encrypted .xlsx in a stream of this UTF-16 name.
const COMPOUND_FILE_SIGNATURE = "\xd0\xcf\x11\xe0";
const ENCRYPTED_STREAM_NAME = "EncryptedPackage".split("").join("\0");
const DIRECTORY_ENTRY_BYTES = 128;

// JPEG, PNG and GIF.
const IMAGE_SIGNATURES = ["\xff\xd8\xff", "\x89PNG", "GIF8"];

function hasSignature(bytes: Uint8Array, signature: string, offset: number = 0): boolean {
  for (let index = 0; index < signature.length; index++) {
    if (bytes[offset + index] !== signature.charCodeAt(index)) return false;
  }
  return true;
}

function hasEncryptedStream(bytes: Uint8Array): boolean {
  for (let offset = 0; offset < bytes.length; offset += DIRECTORY_ENTRY_BYTES) {
    if (hasSignature(bytes, ENCRYPTED_STREAM_NAME, offset)) return true;
  }
  return false;
}

/** Reads the signature rather than the extension, which senders often change. Throws ImportError. */
export function detectFileFormat(bytes: Uint8Array): "workbook" | "text" {
  if (bytes.length === 0) throw new ImportError("emptyFile");
  if (hasSignature(bytes, PDF_SIGNATURE)) throw new ImportError("pdf");
  if (hasSignature(bytes, COMPOUND_FILE_SIGNATURE)) {
    throw new ImportError(hasEncryptedStream(bytes) ? "passwordProtected" : "legacyWorkbook");
  }
  if (IMAGE_SIGNATURES.some((signature) => hasSignature(bytes, signature))) {
    throw new ImportError("unsupportedFormat");
  }
  return hasSignature(bytes, ZIP_SIGNATURE) ? "workbook" : "text";
}
