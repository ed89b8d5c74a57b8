// Prints, as JSON, the badminton rule version of each ISO 8601 instant given as an argument.
import { selectRuleVersion } from '../../src/scoring';

const instants = process.argv.slice(2).map((argument) => new Date(argument));

console.log(JSON.stringify(instants.map((instant) => selectRuleVersion('badminton', instant))));
