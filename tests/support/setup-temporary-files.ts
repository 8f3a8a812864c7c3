import { removeTemporaryDirectories } from "./temporary-files";

afterAll(removeTemporaryDirectories);
