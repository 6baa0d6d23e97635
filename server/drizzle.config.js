export default {
  dialect: 'postgresql',
  casing: 'snake_case',
  schema: ['./server/features/*/tables.js', './server/platform/*/tables.js'],
  out: './server/migrations',
};
