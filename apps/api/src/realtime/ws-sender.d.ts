import "ws";

// The library exports its framer, but its published types leave it out.
declare module "ws" {
  export const Sender: {
    frame(payload: Buffer, options: { fin: boolean; opcode: number }): Buffer[];
  };
}
