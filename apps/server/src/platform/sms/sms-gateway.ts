export interface SmsGateway {
  /** `to` is in E.164. It resolves once the gateway has taken the text, and is tried again if it rejects. */
  send(to: string, text: string): Promise<void>;
}
