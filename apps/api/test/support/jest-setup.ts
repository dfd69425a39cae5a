import { closeOpenWards } from "./ward";

// Closing a ward also fails the test if a phone got an alert that the test did not expect.
afterEach(closeOpenWards);
