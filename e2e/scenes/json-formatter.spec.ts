import { getField } from '../helpers';
import { defineScene } from './define-scene';

const path = '/apps/json-formatter';

defineScene('json-formatter-empty', { path });
defineScene('json-formatter-valid', {
  path,
  prepare: page =>
    getField(page, 'Input').fill(
      '{"id":9007199254740993,"name":"Zoë","tags":["a","b"],"price":1.50,"gift":null}',
    ),
});
defineScene('json-formatter-error', {
  path,
  prepare: page => getField(page, 'Input').fill('{"a": 1\n"b": 2}'),
});
