/** Why a file is refused. Each cause has its own message on screen. */
export type RefusalCause =
  | "foreign"
  | "truncated"
  | "corrupt"
  | "newerVersion"
  | "unsafeName"
  | "invalidRecord"
  | "danglingReference"
  | "missingAttachment"
  | "insufficientSpace"
  | "expectedBackup"
  | "expectedEventFile"
  | "conflict"
  | "tooManyGuests";

export class ArchiveError extends Error {
  readonly refusalCause: RefusalCause;

  constructor(refusalCause: RefusalCause, message: string) {
    super(message);
    this.refusalCause = refusalCause;
  }
}
