export interface ActionServices {}
