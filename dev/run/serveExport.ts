import { createServer } from 'node:http';
import { join } from 'node:path';

import sirv from 'sirv';

import { HOST, ports } from '../project';

createServer(sirv(join(__dirname, '../dist'))).listen(ports.app, HOST);
