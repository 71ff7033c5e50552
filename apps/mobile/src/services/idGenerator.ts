export interface IdGenerator {
  createUuid(): string;
}
