export const phone = {
  queue: {
    taken: "Taken by {{name}}",
    refused: {
      accept: "The call was not accepted. {{reason}}",
      complete: "The call was not completed. {{reason}}",
      raise:
        "Your request was not raised, and nobody has been told. {{reason}}",
    },
    full: "Too many actions are waiting to be sent. Find a connection first.",
    notSaved: "This phone is offline and its storage is full.",
  },
};
