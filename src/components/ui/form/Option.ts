export interface Option<Value> {
  value: Value;
  label: string;
}
