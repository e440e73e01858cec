export const text = {
  reviews: { copySuffix: ' copy' },
};
