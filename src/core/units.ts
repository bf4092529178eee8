export type Units = 'km' | 'mi';
