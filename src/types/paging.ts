export type Paging = { offset: number; limit: number };
