/** A build failure that the user can correct. `message` is shown as it is. */
export class PacketError extends Error {}
