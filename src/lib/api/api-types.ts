import type { components, operations } from './schema';

type Schemas = components['schemas'];

export type BookSearchQuery = NonNullable<operations['searchBooks']['parameters']['query']>;
export type CatalogueBook = Schemas['CatalogueBook'];
export type CreatedShare = Schemas['CreatedShare'];
export type CreateShareRequest = Schemas['CreateShareRequest'];
export type ErrorResponse = Schemas['ErrorResponse'];
export type MediaItem = Schemas['MediaItem'];
export type SessionToken = Schemas['SessionToken'];
export type SharedBook = Schemas['SharedBook'];
export type SharedSnapshot = Schemas['SharedSnapshot'];
export type ShareSummary = Schemas['ShareSummary'];
export type SignInCodeRequest = Schemas['SignInCodeRequest'];
export type UpdateShareRequest = Schemas['UpdateShareRequest'];
export type VerifyCodeRequest = Schemas['VerifyCodeRequest'];
