/** A value that is JSON already, so it is sent or stored without being read. */
export class JsonText<Value> {
  constructor(readonly text: string) {}

  static of<Value>(value: Value | JsonText<Value>): JsonText<Value> {
    return value instanceof JsonText ? value : new JsonText(JSON.stringify(value));
  }

  /** The fields of two objects in one. Each must have a field, and they must share none. */
  with<More extends object>(more: More | JsonText<More>): JsonText<Value & More> {
    return new JsonText(`${this.text.slice(0, -1)},${JsonText.of(more).text.slice(1)}`);
  }

  parse(): Value {
    return JSON.parse(this.text) as Value;
  }
}
