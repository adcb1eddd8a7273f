import {config} from 'zod';

// The content security policy forbids `new Function`, which zod probes for when it builds an object schema.
config({jitless: true});
