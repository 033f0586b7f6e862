export { MedicinesScreen } from './MedicinesScreen'
