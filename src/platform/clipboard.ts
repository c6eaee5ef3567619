export interface Clipboard {
  readText(): Promise<string>;
  copyText(text: string): Promise<void>;
}
