// Checks what can be checked in android/ and ios/ without the platforms' SDKs.
import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import xcode from 'xcode';

const ROOT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const IOS_DIRECTORY = path.join(ROOT_DIRECTORY, 'ios');
const CODEGEN_SCRIPT = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';

// Each pattern captures the name of a method that the implementation must define.
const BILLING_MODULES = [
  {
    specPath:
      'android/app/build/generated/source/codegen/java/com/facebook/fbreact/specs/NativeBillingSpec.java',
    methodPattern: /public abstract void (\w+)\(/g,
    implementationPath: 'android/app/src/main/java/com/craterlet/app/billing/BillingModule.kt',
    formatDefinition: methodName => `override fun ${methodName}(`,
  },
  {
    specPath: 'build/generated/ios/ReactCodegen/CraterletSpecs/CraterletSpecs.h',
    methodPattern: /- \(void\)(\w+):[^;]*RCTPromiseResolveBlock/g,
    implementationPath: 'ios/Craterlet/Billing/RCTNativeBilling.mm',
    formatDefinition: methodName => `- (void)${methodName}:`,
  },
];
const IOS_MODULE_PROVIDERS_PATH = 'build/generated/ios/ReactCodegen/RCTModuleProviders.mm';

const readText = (...segments) => readFileSync(path.join(...segments), 'utf8');

function findMissingMethods(billingModule, outputDirectory) {
  const { specPath, methodPattern, implementationPath, formatDefinition } = billingModule;
  const spec = readText(outputDirectory, specPath);
  const methodNames = [...spec.matchAll(methodPattern)].map(match => match[1]);
  if (methodNames.length === 0) {
    return [`The generated ${specPath} declares no method`];
  }
  const implementation = readText(ROOT_DIRECTORY, implementationPath);
  return methodNames
    .filter(methodName => !implementation.includes(formatDefinition(methodName)))
    .map(methodName => `${implementationPath} does not define ${methodName}`);
}

function findCodegenErrors(outputDirectory) {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [CODEGEN_SCRIPT, '--path', '.', '--targetPlatform', 'all', '--outputPath', outputDirectory],
    { cwd: ROOT_DIRECTORY, encoding: 'utf8' },
  );
  if (status !== 0) {
    return [`Codegen exited with status ${status}:\n${stdout}${stderr}`];
  }
  const errors = BILLING_MODULES.flatMap(module => findMissingMethods(module, outputDirectory));
  if (!readText(outputDirectory, IOS_MODULE_PROVIDERS_PATH).includes('@"RCTNativeBilling"')) {
    errors.push('codegenConfig.ios in package.json does not register RCTNativeBilling');
  }
  return errors;
}

/** Returns `{ id, filePath }` for each file below a group, except those that a build creates. */
function listGroupFiles(objects, id, parentDirectory) {
  const entry = objects.PBXGroup[id] ?? objects.PBXFileReference[id];
  if (!entry) {
    throw new Error(`project.pbxproj has no group or file reference with id ${id}`);
  }
  if (entry.sourceTree === 'BUILT_PRODUCTS_DIR' || entry.path === 'Pods') {
    return [];
  }
  const entryPath = path.join(parentDirectory, (entry.path ?? '').replaceAll('"', ''));
  return entry.children
    ? entry.children.flatMap(child => listGroupFiles(objects, child.value, entryPath))
    : [{ id, filePath: entryPath }];
}

/** Returns the paths of the files that the target compiles or copies into the app. */
function listBuiltPaths(objects, files) {
  const phases = Object.values({
    ...objects.PBXSourcesBuildPhase,
    ...objects.PBXResourcesBuildPhase,
  });
  // The parser stores each object's comment as a string beside the object.
  const buildFiles = phases
    .filter(phase => typeof phase === 'object')
    .flatMap(phase => phase.files);
  return buildFiles.map(({ value: buildFileId, comment }) => {
    const file = files.find(({ id }) => id === objects.PBXBuildFile[buildFileId]?.fileRef);
    if (!file) {
      throw new Error(`project.pbxproj has no file reference for the build file "${comment}"`);
    }
    return file.filePath;
  });
}

function listFiles(directory, namePattern) {
  return readdirSync(directory, { recursive: true })
    .filter(name => namePattern.test(name))
    .map(name => path.join(directory, name));
}

function findXcodeProjectErrors() {
  const projectPath = path.join(IOS_DIRECTORY, 'Craterlet.xcodeproj/project.pbxproj');
  const { objects, rootObject } = xcode.project(projectPath).parseSync().hash.project;
  const files = listGroupFiles(objects, objects.PBXProject[rootObject].mainGroup, IOS_DIRECTORY);
  const builtPaths = listBuiltPaths(objects, files);
  const requiredPaths = [
    ...listFiles(path.join(IOS_DIRECTORY, 'Craterlet'), /\.(swift|mm|xcprivacy|xcassets)$/),
    ...listFiles(path.join(ROOT_DIRECTORY, 'assets/fonts'), /\.ttf$/),
  ];
  return [
    ...files
      .filter(({ filePath }) => !existsSync(filePath))
      .map(({ filePath }) => `The Xcode project references the missing file ${filePath}`),
    ...requiredPaths
      .filter(filePath => !builtPaths.includes(filePath))
      .map(filePath => `The Xcode target does not include ${filePath}`),
  ];
}

const codegenDirectory = mkdtempSync(path.join(tmpdir(), 'craterlet-codegen-'));
try {
  const errors = [...findCodegenErrors(codegenDirectory), ...findXcodeProjectErrors()];
  if (errors.length > 0) {
    console.error(errors.join('\n'));
    process.exitCode = 1;
  } else {
    console.log('Codegen and the Xcode project passed their checks.');
  }
} finally {
  rmSync(codegenDirectory, { recursive: true, force: true });
}
